import { fromBase64 } from '@exodus/bytes/base64.js';
import { router } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import type Svg from 'react-native-svg';

import { formatFileNameSegment } from '@/core/fileNames';
import { buildLabelUrl } from '@/core/labels/labelLink';
import type { Container } from '@/core/records';
import { useRepositories } from '@/hooks/useRepositories';
import { useServices } from '@/hooks/useServices';
import { useUnitAccess } from '@/hooks/useUnitAccess';
import { qrCardText } from '@/i18n/labels';
import { TEMPORARY_DIRECTORY } from '@/services/files/fileStore';
import { Button, Card, ListRow, SwitchRow } from '@/ui/components';
import { useAsyncAction } from '@/ui/hooks/useAsyncAction';
import { routes } from '@/ui/navigation/routes';
import { MIN_TOUCH_TARGET, radii, spacing } from '@/ui/theme';

const QR_CODE_SIZE = 110;
const QUIET_ZONE = 14;

async function renderPng(svg: Svg): Promise<Uint8Array> {
  // iOS calls back without an argument when the view cannot be drawn.
  const base64 = await new Promise<string | undefined>((resolve) => svg.toDataURL(resolve));
  if (!base64) throw new Error('Svg.toDataURL returned no image');
  // The native encoders may wrap their output in lines.
  return fromBase64(base64.replace(/\s/g, ''));
}

/** Renders nothing for a viewer while the container's QR label is off. */
export function QrCard({ container }: { container: Container }): ReactElement | null {
  const { containers } = useRepositories();
  const { fileStore, shareSheet } = useServices();
  const { canEdit } = useUnitAccess(container.id);
  const svgRef = useRef<Svg>(null);
  const { id, labelId, qrToken, qrEnabled } = container;

  const toggleAction = useAsyncAction((isEnabled: boolean) =>
    containers.updateContainer(container, { qrEnabled: isEnabled }),
  );
  const shareAction = useAsyncAction(async () => {
    if (!svgRef.current) return;
    const path = `${TEMPORARY_DIRECTORY}/label-${formatFileNameSegment(labelId, 'container')}.png`;
    await fileStore.writeFile(path, await renderPng(svgRef.current));
    await shareSheet.shareFile({ path, mimeType: 'image/png' });
  });

  if (!qrEnabled && !canEdit) return null;

  return (
    <Card style={styles.card}>
      {qrEnabled && (
        <View accessible role="img" aria-label={qrCardText.image(labelId)} style={styles.code}>
          <QRCode
            value={buildLabelUrl(qrToken)}
            size={QR_CODE_SIZE}
            quietZone={QUIET_ZONE}
            getRef={(svg) => {
              svgRef.current = svg;
            }}
          />
        </View>
      )}
      <View style={styles.controls}>
        {canEdit ? (
          <SwitchRow
            title={qrCardText.title}
            subtitle={qrEnabled ? undefined : qrCardText.hint}
            isChecked={qrEnabled}
            onChange={toggleAction.run}
            style={styles.titleRow}
          />
        ) : (
          <ListRow title={qrCardText.title} subtitle={qrCardText.hint} style={styles.titleRow} />
        )}
        {qrEnabled && canEdit && (
          <View style={styles.buttons}>
            <Button
              variant="secondary"
              label={qrCardText.print}
              onPress={() => router.navigate(routes.labels([id]))}
              style={styles.button}
            />
            <Button
              variant="secondary"
              label={qrCardText.share}
              onPress={shareAction.run}
              style={styles.button}
            />
          </View>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.md },
  code: { overflow: 'hidden', borderRadius: radii.control },
  controls: { flex: 1, gap: spacing.xs, paddingHorizontal: spacing.xs },
  titleRow: { minHeight: MIN_TOUCH_TARGET, paddingHorizontal: 0, paddingVertical: 0 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
