import { POST_TYPES } from '@pickup/core/api/posts';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PostForm } from '@/components/posts/PostForm';

export default function NewPostScreen(): ReactElement {
  const { type, courtId, gameId, challengeId } = useLocalSearchParams<{
    type?: string;
    courtId?: string;
    gameId?: string;
    challengeId?: string;
  }>();
  const known = POST_TYPES.find((name) => name === type) ?? 'post';
  return <PostForm start={{ type: known, courtId, gameId, challengeId }} />;
}
