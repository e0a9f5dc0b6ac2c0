import type { Box, ScanDraft } from '@homnay/contracts';
import { highlightColors, ZoomableView } from '@homnay/design';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';

import type { ScanEdits } from '../../../database';
import { Photo } from '../../../media/ui';
import type { DraftView } from '../../readDraft';
import type { FieldControl } from '../editors';
import {
  findTappedTarget,
  getBoundingRegion,
  getHighlightFrame,
  getPhotoFrame,
  type Frame,
  type Region,
} from './photoGeometry';

interface AnnotatedPhotoProps {
  draft: DraftView;
  controls: FieldControl[];
  /** The field that a tap on the photo sets. */
  activeControl: FieldControl | undefined;
  onPick: (edits: ScanEdits) => void;
}

function getFrameStyle({ left, top, width, height, rotationDegrees }: Frame): ViewStyle {
  return {
    position: 'absolute',
    left: `${left * 100}%`,
    top: `${top * 100}%`,
    width: `${width * 100}%`,
    height: `${height * 100}%`,
    transform: [{ rotate: `${rotationDegrees}deg` }],
  };
}

/** As wide as the printed text, at the height of `boxes`. */
function getFocusRegion({ image, rows }: ScanDraft, boxes: Box[] = []): Region {
  const textRegion = getBoundingRegion(
    rows.flatMap(row => row.boxes),
    image
  );
  if (boxes.length === 0) return textRegion;
  const { top, height } = getBoundingRegion(boxes.slice(0, 1), image);
  return { ...textRegion, top, height };
}

export function AnnotatedPhoto({
  draft,
  controls,
  activeControl,
  onPick,
}: AnnotatedPhotoProps): ReactElement {
  const { t } = useTranslation();
  const { image } = draft.reading;
  const targets =
    activeControl?.photoTargets.flatMap(target => target.boxes.map(box => ({ ...target, box }))) ??
    [];

  // The photo moves when another field is selected, and stays still when a value is tapped.
  const [focusedControl, setFocusedControl] = useState(activeControl);
  if (activeControl && activeControl.name !== focusedControl?.name) {
    setFocusedControl(activeControl);
  }

  function getHighlightStyle(box: Box, kind: keyof typeof highlightColors): ViewStyle[] {
    const { border, fill } = highlightColors[kind];
    return [
      getFrameStyle(getHighlightFrame(box, image)),
      styles[kind],
      { backgroundColor: fill, outlineColor: border },
    ];
  }

  return (
    <ZoomableView
      aspectRatio={image.width / image.height}
      focus={getFocusRegion(draft.reading, focusedControl?.boxes)}
      zoomInLabel={t('common.photos.zoomIn')}
      zoomOutLabel={t('common.photos.zoomOut')}
      style={styles.viewport}
      onTap={tap => {
        const target = findTappedTarget(targets, tap, image);
        if (target) onPick(target.edits);
      }}
    >
      <Photo
        mediaUrl={draft.scan.mediaUrl}
        resizeMode="contain"
        style={getFrameStyle(getPhotoFrame(image))}
      />
      {/* Buttons, so that a screen reader or a keyboard reaches what `onTap` gives a finger. */}
      {targets.map(({ box, edits, label }, targetIndex) => (
        <Pressable
          key={targetIndex}
          role="button"
          aria-label={t('scan.review.useValue', { value: label })}
          onPress={() => onPick(edits)}
          style={getHighlightStyle(box, 'candidate')}
        />
      ))}
      {controls.map(({ name, boxes, isUncertain }) =>
        boxes.map((box, boxIndex) => (
          <View
            key={`${name}:${boxIndex}`}
            testID={`source-${name}`}
            style={getHighlightStyle(box, isUncertain ? 'uncertain' : 'selected')}
          />
        ))
      )}
    </ZoomableView>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1.1 },
  // An outline lies outside its box, where a border would cover small print.
  candidate: { borderRadius: 2, outlineStyle: 'solid', outlineWidth: 1 },
  selected: { borderRadius: 2, outlineStyle: 'solid', outlineWidth: 2, pointerEvents: 'none' },
  uncertain: { borderRadius: 2, outlineStyle: 'dashed', outlineWidth: 2, pointerEvents: 'none' },
});
