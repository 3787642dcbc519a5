import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { Pill } from '@/components/Pill';
import { QueryView } from '@/components/QueryView';
import { useDatabaseQuery } from '@/database/queries';
import { useRepository } from '@/features/directions/activeDirection';
import { formatDate } from '@/i18n/format';
import { spacing } from '@/theme/metrics';
import { useColors } from '@/theme/useTheme';

import { ChartCard } from './ChartCard';
import { createProgressRepository, type ExamScore } from './progressRepository';

const PLOT_HEIGHT = 128;
/** Half the height of an axis label, so that labels line up with the grid. It also fits the dots. */
const PLOT_INSET = 8;
const GRID_PERCENTS = [100, 50, 0];

function calculatePercent({ score, total }: ExamScore): number {
  return (score / total) * 100;
}

function calculateAveragePercent(scores: ExamScore[]): number {
  return Math.round(
    scores.reduce((sum, score) => sum + calculatePercent(score), 0) / scores.length,
  );
}

function calculateY(percent: number): number {
  return PLOT_INSET + (1 - percent / 100) * (PLOT_HEIGHT - 2 * PLOT_INSET);
}

export function ScoreChart() {
  const { t } = useTranslation();
  const { listExamScores } = useRepository(createProgressRepository);
  const scoresQuery = useDatabaseQuery(['progress', 'scores'], listExamScores);
  const scores = scoresQuery.data ?? [];
  const averagePill = scores.length > 0 && (
    <Pill
      tone="success"
      label={t('progress.averageScore', { percent: calculateAveragePercent(scores) })}
    />
  );
  return (
    <ChartCard title={t('progress.scoresTitle')} badge={averagePill}>
      <QueryView query={scoresQuery} isCompact>
        {() =>
          scores.length > 0 ? (
            <ScorePlot scores={scores} />
          ) : (
            <AppText variant="secondary" color="textSecondary">
              {t('progress.noScores')}
            </AppText>
          )
        }
      </QueryView>
    </ChartCard>
  );
}

function ScorePlot({ scores }: { scores: ExamScore[] }) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const dates = scores.map(({ finishedAt }) => formatDate(finishedAt, 'dayAndMonth'));
  const axisDates = [...new Set([dates[0], dates.at(-1)])];
  const description = scores
    .map(({ score, total }, index) => t('progress.score', { date: dates[index], score, total }))
    .join('\n');
  return (
    <View accessible role="img" aria-label={description} style={styles.chart}>
      <View style={styles.percentAxis}>
        {GRID_PERCENTS.map((percent) => (
          <AppText
            key={percent}
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={1.2}
          >
            {t('progress.percent', { percent })}
          </AppText>
        ))}
      </View>
      <View style={styles.plot} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <ScoreLine scores={scores} width={width} />
        <View style={[styles.dateAxis, axisDates.length === 1 && styles.singleDateAxis]}>
          {axisDates.map((date) => (
            <AppText key={date} variant="caption" color="textSecondary">
              {date}
            </AppText>
          ))}
        </View>
      </View>
    </View>
  );
}

function ScoreLine({ scores, width }: { scores: ExamScore[]; width: number }) {
  const colors = useColors();
  const points = scores.map((score, index) => {
    const fraction = scores.length === 1 ? 0.5 : index / (scores.length - 1);
    const x = PLOT_INSET + fraction * (width - 2 * PLOT_INSET);
    return { id: score.id, x, y: calculateY(calculatePercent(score)) };
  });
  const linePoints = points.map(({ x, y }) => `${x},${y}`).join(' ');
  const baseY = calculateY(0);
  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      {points.length > 1 && (
        <Polygon
          points={`${PLOT_INSET},${baseY} ${linePoints} ${width - PLOT_INSET},${baseY}`}
          fill={colors.accent}
          fillOpacity={0.14}
        />
      )}
      {GRID_PERCENTS.map(calculateY).map((y) => (
        <Line
          key={y}
          x1={0}
          x2={width}
          y1={y}
          y2={y}
          stroke={colors.outline}
          strokeDasharray="2 4"
        />
      ))}
      <Polyline
        points={linePoints}
        fill="none"
        stroke={colors.accent}
        strokeWidth={3}
        strokeLinejoin="round"
      />
      {points.map(({ id, x, y }) => (
        <Circle
          key={id}
          cx={x}
          cy={y}
          r={4}
          fill={colors.card}
          stroke={colors.accent}
          strokeWidth={2.5}
        />
      ))}
    </Svg>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: spacing.sm },
  percentAxis: { height: PLOT_HEIGHT, alignItems: 'flex-end', justifyContent: 'space-between' },
  plot: { flex: 1, overflow: 'hidden' },
  dateAxis: { flexDirection: 'row', justifyContent: 'space-between' },
  singleDateAxis: { justifyContent: 'center' },
});
