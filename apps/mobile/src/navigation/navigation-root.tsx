import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { useMemo, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';

import { useTheme } from '../theme';
import type { RootRoutes } from './routes';

type Props = { children: ReactNode; ref?: Ref<NavigationContainerRef<RootRoutes>> };

/** A navigation container in the app's colours. */
export function NavigationRoot({ children, ref }: Props) {
  const { t } = useTranslation();
  const { dark, colors } = useTheme();
  const theme = useMemo(() => {
    const baseTheme = dark ? DarkTheme : DefaultTheme;
    const { primary, background, surface, text, outline } = colors;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, primary, background, card: surface, text, border: outline },
    };
  }, [dark, colors]);

  return (
    <NavigationContainer
      ref={ref}
      theme={theme}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      {children}
    </NavigationContainer>
  );
}
