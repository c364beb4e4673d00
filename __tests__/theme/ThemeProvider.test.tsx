import { renderHook } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';

import { createThemedStyles } from '../../src/theme/createThemedStyles';
import { ThemeProvider } from '../../src/theme/ThemeProvider';
import { darkColors, lightColors } from '../../src/theme/tokens';

const useStyles = createThemedStyles(({ colors }) => ({
  page: { backgroundColor: colors.page },
}));

it.each([
  ['system', 'light', lightColors.page],
  ['system', 'dark', darkColors.page],
  ['light', 'dark', lightColors.page],
  ['dark', 'light', darkColors.page],
] as const)(
  'gives preference %s on a %s system the page colour %s',
  (preference, systemScheme, expected) => {
    jest.mocked(useColorScheme).mockReturnValue(systemScheme);

    const { result } = renderHook(useStyles, {
      wrapper: ({ children }) => (
        <ThemeProvider preference={preference}>{children}</ThemeProvider>
      ),
    });

    expect(result.current.page.backgroundColor).toBe(expected);
  },
);
