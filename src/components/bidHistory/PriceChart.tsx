import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { BidHistoryItem } from '../../services/generatedApi';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { formatRupees } from '../../utils/format/formatNumber';
import { Row } from '../ui/Row';
import { calculatePriceSteps, type PriceStep } from './priceSteps';

const LINE_WIDTH = 2;
const DOT_SIZE = 8;
const MINIMUM_STEP_HEIGHT = 8;
/** The share of the width that steps divide equally, which keeps rapid bids apart. */
const EQUAL_WIDTH_PERCENT = 40;

interface PriceChartProps {
  /** Newest first, as the API orders them. */
  bids: BidHistoryItem[];
  height: number;
}

/** A step chart of the price over time. Renders nothing for fewer than two bids. */
export function PriceChart({
  bids,
  height,
}: PriceChartProps): ReactElement | null {
  const { t } = useTranslation('auctionDetail');
  const styles = useStyles();
  const amounts = bids.map(({ amount }) => amount);

  if (bids.length < 2) {
    return null;
  }
  return (
    <Row
      accessible
      role="img"
      aria-label={t('history.chart', {
        from: formatRupees(Math.min(...amounts)),
        to: formatRupees(Math.max(...amounts)),
      })}
      align="flex-end"
      style={styles.chart}
    >
      {calculatePriceSteps([...bids].reverse()).map(step => (
        <ChartStep
          key={step.id}
          step={step}
          stepCount={bids.length}
          chartHeight={height}
        />
      ))}
      <View style={styles.dot} />
    </Row>
  );
}

interface ChartStepProps {
  step: PriceStep;
  stepCount: number;
  chartHeight: number;
}

function ChartStep({
  step,
  stepCount,
  chartHeight,
}: ChartStepProps): ReactElement {
  const styles = useStyles();
  const heightRange = chartHeight - MINIMUM_STEP_HEIGHT;
  const sizeStyle = {
    flexGrow: step.durationSec,
    flexBasis: `${EQUAL_WIDTH_PERCENT / stepCount}%`,
    height: MINIMUM_STEP_HEIGHT + step.level * heightRange,
  } as const;
  const riseStyle = {
    height: (step.level - step.previousLevel) * heightRange + LINE_WIDTH,
  };

  return (
    <View style={[styles.area, sizeStyle]}>
      <View style={[styles.line, riseStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ radii, tones }) => ({
  chart: { marginTop: DOT_SIZE / 2, paddingRight: DOT_SIZE / 2 },
  area: { backgroundColor: tones.brand.background },
  line: {
    borderTopWidth: LINE_WIDTH,
    borderLeftWidth: LINE_WIDTH,
    borderColor: tones.brand.foreground,
  },
  dot: {
    position: 'absolute',
    top: (LINE_WIDTH - DOT_SIZE) / 2,
    right: 0,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.pill,
    backgroundColor: tones.brand.foreground,
  },
}));
