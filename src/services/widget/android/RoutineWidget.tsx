import type { ReactElement } from 'react';
import {
  FlexWidget,
  ImageWidget,
  SvgWidget,
  TextWidget,
  type HexColor,
} from 'react-native-android-widget';

import {
  radius,
  schemes,
  space,
  typeScale,
  type ColorName,
  type SchemeName,
  type TypeName,
} from '@/constants/theme';
import type { WidgetCard, WidgetStep } from '@/types/widget';

import { APP_SCHEME } from '../names';

const WIDE_FROM = 250;
const TALL_FROM = 170;
const BAR_HEIGHT = 5;
const RING_SIZE = 18;

type Colors = Record<ColorName, HexColor>;

interface PartProps {
  card: WidgetCard;
  colors: Colors;
  isTall: boolean;
}

// The library calls these as plain functions and draws the result natively: no hooks or fragments.

function Line(props: {
  text: string;
  variant: TypeName;
  color: HexColor;
  lines?: number;
}): ReactElement {
  const { text, variant, color, lines = 1 } = props;
  // A widget cannot grow or scroll, so larger text would be cut off.
  return (
    <TextWidget
      text={text}
      maxLines={lines}
      truncate="END"
      allowFontScaling={false}
      style={{ ...typeScale[variant], color }}
    />
  );
}

function Progress({ card, colors, isTall }: PartProps): ReactElement {
  const { done, total } = card;
  const bar = { height: BAR_HEIGHT, borderRadius: BAR_HEIGHT };
  const fill = done === total ? colors.good : colors.accent;
  return (
    <FlexWidget style={{ flex: 4, width: 0, height: 'match_parent' }}>
      <Line text="TODAY" variant="eyebrow" color={colors.accent} />
      <Line text={`${done}/${total}`} variant="display" color={colors.text} />
      <FlexWidget
        style={{
          ...bar,
          width: 'match_parent',
          flexDirection: 'row',
          backgroundColor: `${colors.brass}55`,
        }}
      >
        <FlexWidget style={{ ...bar, flex: done, width: 0, backgroundColor: fill }} />
        <FlexWidget style={{ flex: total - done, width: 0 }} />
      </FlexWidget>
      <FlexWidget style={{ flex: 1 }} />
      <Line text={card.title} variant="strong" color={colors.text} lines={isTall ? 2 : 1} />
      <Line text={card.detail} variant="caption" color={colors.secondary} />
    </FlexWidget>
  );
}

function StepRow({ step, colors }: { step: WidgetStep; colors: Colors }): ReactElement {
  const ring = step.isDone
    ? `<circle cx="36" cy="36" r="36" fill="${colors.good}"/><path d="M21 37l10 11 20-23" fill="none" stroke="${colors.onAccent}" stroke-width="7" stroke-linecap="round" stroke-linejoin="round"/>`
    : `<circle cx="36" cy="36" r="33" fill="none" stroke="${colors.edge}" stroke-width="6"/>`;
  return (
    <FlexWidget style={{ flexDirection: 'row', alignItems: 'center', marginVertical: space.xs }}>
      <SvgWidget
        svg={`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 72 72" width="72" height="72">${ring}</svg>`}
        style={{ width: RING_SIZE, height: RING_SIZE, marginRight: space.sm }}
      />
      <Line text={step.title} variant="body" color={step.isDone ? colors.secondary : colors.text} />
    </FlexWidget>
  );
}

function StepList({ card, colors }: PartProps): ReactElement {
  return (
    <FlexWidget style={{ flex: 5, width: 0, marginLeft: space.xl }}>
      {card.steps.map((step, place) => (
        <StepRow key={place} step={step} colors={colors} />
      ))}
    </FlexWidget>
  );
}

function Emblem({ size }: { size: number }): ReactElement {
  return (
    <ImageWidget
      image={require('../../../../assets/emblem.png')}
      imageWidth={size}
      imageHeight={size}
    />
  );
}

function Message({ card, colors, isTall, isWide }: PartProps & { isWide: boolean }): ReactElement {
  return (
    <FlexWidget style={{ flex: 1, width: 0, height: 'match_parent' }}>
      {isWide ? (
        <Line text="CHAIRNOTE" variant="eyebrow" color={colors.accent} />
      ) : (
        <Emblem size={44} />
      )}
      <FlexWidget style={{ flex: 1 }} />
      <Line
        text={card.title}
        variant={isWide ? 'title' : 'heading'}
        color={colors.text}
        lines={isTall ? 2 : 1}
      />
      <Line text={card.detail} variant="caption" color={colors.secondary} lines={3} />
    </FlexWidget>
  );
}

export function RoutineWidget(props: {
  card: WidgetCard;
  scheme: SchemeName;
  width: number;
  height: number;
}): ReactElement {
  const { card } = props;
  const colors = schemes[props.scheme] as Colors;
  const part = { card, colors, isTall: props.height >= TALL_FROM };
  const isWide = props.width >= WIDE_FROM;
  const hasSteps = card.total > 0;
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: `${APP_SCHEME}:///routine` }}
      accessibilityLabel={card.summary}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        flexDirection: 'row',
        alignItems: 'center',
        padding: space.lg,
        borderRadius: radius.feature,
        backgroundGradient: {
          from: colors.heroTop,
          to: colors.heroBottom,
          orientation: 'TOP_BOTTOM',
        },
      }}
    >
      {hasSteps ? <Progress {...part} /> : <Message {...part} isWide={isWide} />}
      {isWide && (hasSteps ? <StepList {...part} /> : <Emblem size={104} />)}
    </FlexWidget>
  );
}
