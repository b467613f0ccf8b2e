import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, type View } from 'react-native';

import { Button, IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { ListGroup, SwitchRow } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { describeFailure } from '@/engine/failure';
import { shareCardPicture, shareCardText } from '@/state/notebook/share';

import { CardPicture, type CardContent } from './CardPicture';

/** Shows exactly what would leave. His photos are left off unless he adds them. */
function ShareSheet({ onClose, ...content }: CardContent & { onClose: () => void }): ReactNode {
  const picture = useRef<View>(null);
  const [hasPhotos, setHasPhotos] = useState(false);
  const [isDrawing, setDrawing] = useState(false);
  const [outcome, setOutcome] = useState<{ tone: 'good' | 'bad'; message: string } | null>(null);

  const report = (sharing: Promise<string | null>): Promise<void> =>
    sharing.then(
      (message) => setOutcome(message ? { tone: 'good', message } : null),
      (error: unknown) =>
        setOutcome({ tone: 'bad', message: `The card was not shared. ${describeFailure(error)}` }),
    );
  const sharePicture = (): void => {
    if (!picture.current) return;
    setDrawing(true);
    void report(shareCardPicture(picture.current)).then(() => setDrawing(false));
  };
  const footer = (
    <Column gap="sm">
      {outcome && <Notice {...outcome} />}
      <Row wrap gap="sm">
        <Button
          label="As text"
          aria-label="Share as text"
          variant="secondary"
          style={styles.action}
          onPress={() => void report(shareCardText(content.order, content.notes))}
        />
        <Button
          label="As a picture"
          aria-label="Share as a picture"
          busy={isDrawing}
          style={styles.action}
          onPress={sharePicture}
        />
      </Row>
    </Column>
  );
  return (
    <Sheet title="Share this card" onClose={onClose} footer={footer}>
      {content.photos.length > 0 && (
        <ListGroup>
          <SwitchRow title="Add my photos" value={hasPhotos} onChange={setHasPhotos} />
        </ListGroup>
      )}
      <Card style={styles.frame}>
        <CardPicture ref={picture} {...content} photos={hasPhotos ? content.photos : []} />
      </Card>
    </Sheet>
  );
}

export function ShareButton(content: CardContent): ReactNode {
  const [isSharing, setSharing] = useState(false);
  return (
    <>
      <IconButton icon="share-outline" label="Share" onPress={() => setSharing(true)} />
      {isSharing && <ShareSheet {...content} onClose={() => setSharing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
  frame: { padding: 0, overflow: 'hidden' },
});
