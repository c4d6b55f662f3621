import { type Href, router } from 'expo-router';
import type { ReactElement } from 'react';
import { openPublicPage } from '@/components/auth/TermsNote';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';

interface Props {
  icon: IconName;
  title: string;
  subtitle?: string;
  /** A screen of the app, or something to do. */
  to: Href | (() => void);
}

export function LinkRow({ icon, to, ...words }: Props): ReactElement {
  return (
    <Row
      {...words}
      lines={2}
      leading={<Icon name={icon} tone="muted" />}
      onPress={typeof to === 'function' ? to : () => router.push(to)}
    />
  );
}

/** Opens one of the server's public pages in the browser. */
export function PageRow({ title, path }: { title: string; path: string }): ReactElement {
  return (
    <Row
      title={title}
      trailing={<Icon name="open-outline" size={18} tone="faint" />}
      onPress={() => openPublicPage(path)}
    />
  );
}
