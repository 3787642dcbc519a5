import { View } from 'react-native';

import { createThemedStyles } from '@/theme/useTheme';

export function Separator() {
  const styles = useStyles();
  return <View style={styles.line} />;
}

const useStyles = createThemedStyles((colors) => ({
  line: { height: 1, backgroundColor: colors.separator },
}));
