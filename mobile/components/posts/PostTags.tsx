import type { Post } from '@pickup/core/api/posts';
import { type Href, router } from 'expo-router';
import type { ReactElement } from 'react';
import { Chip } from '@/components/ui/Choice';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';

interface PostTag {
  icon: IconName;
  label: string;
  href?: Href;
}

function tagsOf(post: Post): PostTag[] {
  const people = post.tagged.map(({ id, displayName }): PostTag => ({
    icon: 'person-outline',
    label: displayName,
    href: `/player/${id}`,
  }));
  const optional = (icon: IconName, label: string | null, href?: Href): PostTag[] =>
    label ? [{ icon, label, href }] : [];
  return [
    ...optional('trophy-outline', post.challengeTitle, `/highlights/${post.challengeId}`),
    ...optional('location-outline', post.courtName, `/court/${post.courtId}`),
    ...optional('shirt-outline', post.teamTag),
    ...people,
    ...optional('basketball-outline', post.gameId && 'The game', `/game/${post.gameId}`),
  ];
}

function Mention({ icon, label }: PostTag): ReactElement {
  return (
    <Inline gap="xs" style={{ maxWidth: '100%' }}>
      <Icon name={icon} size={14} tone="muted" />
      <Text variant="small" tone="muted" numberOfLines={1}>
        {label}
      </Text>
    </Inline>
  );
}

const MENTIONS_IN_A_LIST = 4;

/** A post's challenge, court, team, people and game. With `linked`, each opens its screen. */
export function PostTags({ post, linked }: { post: Post; linked: boolean }): ReactElement | null {
  const tags = tagsOf(post).slice(0, linked ? undefined : MENTIONS_IN_A_LIST);
  if (tags.length === 0) return null;
  return (
    <Inline wrap>
      {tags.map((tag) => {
        const { icon, label, href } = tag;
        const key = `${icon} ${String(href)}`;
        return linked && href ? (
          <Chip key={key} icon={icon} label={label} onPress={() => router.push(href)} />
        ) : (
          <Mention key={key} {...tag} />
        );
      })}
    </Inline>
  );
}
