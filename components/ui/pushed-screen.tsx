import type { ReactNode } from 'react';

import { BackButton, type HeaderProps, HeaderTitle } from './header-parts';
import { Screen, type ScreenProps } from './screen';

type PushedScreenProps = HeaderProps & Omit<ScreenProps, 'header' | 'aboveTabs'>;

export function PushedScreen({ title, subtitle, accessory, ...screen }: PushedScreenProps): ReactNode {
  const header = (
    <>
      <BackButton />
      <HeaderTitle size="stat" title={title} subtitle={subtitle} accessory={accessory} />
    </>
  );
  return <Screen refreshable header={header} {...screen} />;
}
