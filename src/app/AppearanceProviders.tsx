import { observer } from 'mobx-react-lite';
import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { createLocalization } from '../i18n/createLocalization';
import { LocalizationContext } from '../i18n/localizationContext';
import { useAppStores } from '../stores/AppStores';
import { selectValue } from '../stores/selectValue';
import { createPaperTheme } from '../theme/libraryThemes';
import { DARK_THEME, LIGHT_THEME, ThemeContext } from '../theme/theme';

/** Provides the theme and the language, and follows changes to both. */
export const AppearanceProviders = observer(function AppearanceProviders({
  children,
}: PropsWithChildren): ReactElement {
  const { settings, device, catalog } = useAppStores();
  const { language } = device;
  const systemScheme = useColorScheme();
  const preference = selectValue(() => settings.values.theme);
  const theme = (preference === 'system' ? systemScheme : preference) === 'dark' ? DARK_THEME : LIGHT_THEME;
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  const localization = useMemo(() => createLocalization(language, catalog), [language, catalog]);
  return (
    <ThemeContext value={theme}>
      <LocalizationContext value={localization}>
        <PaperProvider theme={paperTheme}>{children}</PaperProvider>
      </LocalizationContext>
    </ThemeContext>
  );
});
