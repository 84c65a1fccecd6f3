import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BackButton, type HeaderProps, HeaderTitle } from './header-parts';
import { Screen, type ScreenProps } from './screen';

type PushedScreenProps = HeaderProps & Omit<ScreenProps, 'header' | 'aboveTabs'>;

export function PushedScreen({ title, subtitle, accessory, ...screen }: PushedScreenProps): ReactNode {
  const header = (
    <>
      {/* It stays put when the title comes and takes two lines. */}
      <View className="mt-[3px] self-start">
        <BackButton />
      </View>
      <HeaderTitle size="stat" title={title} subtitle={subtitle} accessory={accessory} />
    </>
  );
  return <Screen refreshable header={header} {...screen} />;
}
