import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import Svg, { Text } from 'react-native-svg';

import { layOutLabel } from '@/core/labels/labelLayout';
import type { SheetFormat } from '@/core/labels/sheetFormats';
import type { Container } from '@/core/records';

interface LabelPreviewProps {
  container: Container;
  labelSize: SheetFormat['labelSize'];
  /** Screen points per printed point. */
  scale: number;
}

/** Memoized because encoding a page of QR codes takes several frames. */
export const LabelPreview = memo(function LabelPreview({
  container,
  labelSize,
  scale,
}: LabelPreviewProps): ReactElement {
  const { width, height } = labelSize;
  const { qrCode, lines } = layOutLabel(container, labelSize);
  return (
    <>
      <Svg width={width * scale} height={height * scale} viewBox={`0 0 ${width} ${height}`}>
        {lines.map(({ text, baselineY, ...textProps }) => (
          <Text {...textProps} key={baselineY} y={baselineY} fontFamily="Helvetica">
            {text}
          </Text>
        ))}
      </Svg>
      {qrCode && (
        <View style={[styles.qrCode, { left: qrCode.x * scale, top: qrCode.y * scale }]}>
          <QRCode value={qrCode.url} size={qrCode.size * scale} />
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({ qrCode: { position: 'absolute' } });
