import { useMemo, type ReactElement } from 'react';

import type { DrawnTopic } from '@/data/drawings/answers';
import { GUIDE_SITTER } from '@/data/drawings/sitters';
import { answerMarks } from '@/engine/drawing/styleMarks';
import type { Answer } from '@/types/hairProfile';

import { Drawing, type DrawingProps } from './Drawing';
import { useSitter } from './useSitter';

interface Props<Topic extends DrawnTopic> extends DrawingProps {
  topic: Topic;
  value: Answer<Topic>;
}

/** One answer to a question about his hairline, crown, beard growth or neck. */
export function AnswerDrawing<Topic extends DrawnTopic>({
  topic,
  value,
  ...frame
}: Props<Topic>): ReactElement {
  const sitter = useSitter(GUIDE_SITTER);
  const marks = useMemo(() => answerMarks(topic, value, sitter), [topic, value, sitter]);
  return <Drawing marks={marks} figure={sitter} {...frame} />;
}
