import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import type { Exam } from '@/database/schema/exams';
import { useColors } from '@/theme/useTheme';

import { getScoreFraction, isGoodScore } from './examRules';

const SIZE = 168;
const STROKE_WIDTH = 14;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: RADIUS,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};

export function ScoreRing({ exam }: { exam: Exam }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { score, total } = exam;
  return (
    <View
      accessible
      role="img"
      aria-label={t('exams.result.score', { score, total })}
      style={styles.ring}
    >
      <View style={styles.arc}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE_PROPS} stroke={colors.outline} />
          {score > 0 && (
            <Circle
              {...CIRCLE_PROPS}
              stroke={isGoodScore(exam) ? colors.success : colors.accent}
              strokeLinecap="round"
              strokeDasharray={[CIRCUMFERENCE * getScoreFraction(exam), CIRCUMFERENCE]}
            />
          )}
        </Svg>
      </View>
      <AppText variant="display" maxFontSizeMultiplier={1.2}>{`${score}/${total}`}</AppText>
      <AppText variant="secondary" color="textSecondary" maxFontSizeMultiplier={1.2}>
        {t('exams.result.correct')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
