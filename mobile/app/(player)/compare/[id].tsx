import { getComparison } from '@pickup/core/api/compare';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { CompareBody } from '@/components/compare/CompareBody';
import { FaceOff } from '@/components/compare/FaceOff';
import { MirrorRows } from '@/components/compare/MirrorRows';
import { Stakes } from '@/components/compare/Stakes';
import { ShareImageSheet } from '@/components/share/ShareImageSheet';
import { IconButton } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { isShowable, Missing } from '@/components/ui/States';
import { useRead } from '@/lib/api/hooks';
import { statRows } from '@/lib/friends/compare-rows';

const ROWS_IN_IMAGE = 4;

export default function CompareScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRead(getComparison, { params: { id } });
  const comparison = isShowable(query) ? query.data : undefined;
  const [sharing, setSharing] = useState(false);
  return (
    <Screen
      title="Compare"
      actions={
        comparison && (
          <IconButton
            icon="share-outline"
            label="Share as image"
            onPress={() => setSharing(true)}
          />
        )
      }
      footer={comparison && <Stakes comparison={comparison} />}
    >
      {comparison ? <CompareBody comparison={comparison} /> : <Missing query={query} />}
      {/* The picture leaves the app, so it holds no court and no date. */}
      {comparison && sharing && (
        <ShareImageSheet fileName="pickup-compare" onClose={() => setSharing(false)}>
          <FaceOff comparison={comparison} />
          <MirrorRows
            rows={statRows(comparison).slice(0, ROWS_IN_IMAGE)}
            theirName={comparison.them.displayName}
          />
        </ShareImageSheet>
      )}
    </Screen>
  );
}
