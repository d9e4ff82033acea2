import type { LabelProblem } from '@/core/labels/labelLink';

import { formatCount, formatNumber } from './counts';

export const cameraText = {
  turnTorchOn: 'Turn the torch on',
  turnTorchOff: 'Turn the torch off',
  permissionTitle: 'Stowmap needs the camera',
  permissionMessage: 'It reads the labels on your boxes and takes the photos you ask for.',
  allow: 'Allow camera',
  blockedTitle: 'Camera access is off',
  blockedMessage: 'Open Settings and turn on Camera for Stowmap, then come back here.',
  openSettings: 'Open Settings',
  failedTitle: 'The camera didn’t start',
  failedMessage: 'Close any other app that is using it, then try again.',
};

export const scanText = {
  title: 'Scan',
  hint: 'Point at a QR label to see what’s in the box',
  typeLabelId: 'Type the Label ID instead',
  typeTitle: 'Find by Label ID',
  labelId: 'Label ID',
  labelIdHint: 'As written on the box, such as B-14.',
  findContainer: 'Find container',
  unknownLabelId: 'No container has this Label ID.',
  duplicateLabelId: (count: number) => `${formatCount(count, 'container')} have this Label ID`,
  scanAnother: 'Scan another label',
};

export const scanToPlaceText = {
  title: 'Scan to place',
  description: 'Put boxes on the map, one scan each',
  chooseArea: 'Where do the boxes go?',
  hint: 'Scan each box as you set it down',
  placedCount: (count: number) => `${formatNumber(count)} placed`,
  placed: (labelId: string) => `${labelId} is now here`,
  alreadyPlaced: (labelId: string) => `${labelId} is already here`,
  undone: (labelId: string) => `${labelId} is back where it was`,
  failedTitle: (labelId: string) => `${labelId} wasn’t placed`,
  unplacedCount: (count: number) => `${formatNumber(count)} still unplaced. Scan or tap one.`,
  allPlaced: 'Every box in this unit is on the map.',
  place: (labelId: string) => `Place ${labelId} here`,
};

export function describeLabelProblem(problem: LabelProblem): { title: string; message: string } {
  switch (problem.status) {
    case 'foreign_code':
      return {
        title: 'That isn’t a Stowmap label',
        message: 'Look for the QR code printed beside the box’s Label ID.',
      };
    case 'unknown_token':
      return {
        title: 'This label isn’t in your inventory',
        message:
          'It may belong to another account or not have synced yet. Imported and restored boxes need newly printed labels.',
      };
    case 'deleted':
      return {
        title: `${problem.container.labelId} was deleted`,
        message: 'To use this box again, add a container and print its new label.',
      };
  }
}
