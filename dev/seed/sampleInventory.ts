import type { AreaFields, StackPosition, UnitFields } from '@/core/records';

export type SampleItem = [name: string, quantity?: number, valueDollars?: number, notes?: string];

export interface SampleContainer {
  labelId: string;
  name: string;
  stackPosition?: StackPosition;
  /** Applied to each of the container's items. */
  tags: string[];
  items: SampleItem[];
}

export interface SampleContents {
  containers: SampleContainer[];
  items: SampleItem[];
}

export const SAMPLE_UNIT: UnitFields = {
  name: 'Unit 214',
  widthFt: 10,
  lengthFt: 15,
  gridFt: 1,
  doorSide: 'bottom',
};

export const SAMPLE_AREAS: (AreaFields & SampleContents)[] = [
  {
    name: 'Furniture',
    bounds: { x: 0, y: 0, w: 6, h: 4 },
    color: '#B15BEF',
    containers: [
      {
        labelId: 'B-1',
        name: 'Furniture hardware',
        tags: ['hardware'],
        items: [
          ['Bed frame bolts', 8],
          ['Shelf pins', 24],
          ['Table leg screws', 16],
        ],
      },
    ],
    items: [
      ['Oak dining table', 1, 650, 'The legs are taped to the underside.'],
      ['Dining chair', 6, 70],
      ['Queen bed frame', 1, 400],
      ['Étagère', 1, 180, "Grandma's. Keep it upright."],
      ['Floor lamp', 2, 45],
      ['Wool rug, 8 × 10', 1, 320],
    ],
  },
  {
    name: 'Holiday',
    bounds: { x: 6, y: 0, w: 4, h: 4 },
    color: '#E4572E',
    containers: [
      {
        labelId: 'B-2',
        name: 'Ornaments',
        stackPosition: 'top',
        tags: ['christmas', 'fragile'],
        items: [['Glass ornament', 36, 3], ['Tree topper'], ['Snow globe', 2, 20]],
      },
      {
        labelId: 'B-3',
        name: 'Lights and garlands',
        stackPosition: 'middle',
        tags: ['christmas'],
        items: [
          ['String lights', 6, 12],
          ['Pine garland', 3],
          ['Stocking', 4],
        ],
      },
      {
        labelId: 'B-4',
        name: 'Halloween',
        stackPosition: 'bottom',
        tags: ['halloween'],
        items: [['Pumpkin lantern', 3], ['Dinosaur costume'], ['Fog machine', 1, 35]],
      },
    ],
    items: [['Artificial tree, 7 ft', 1, 190]],
  },
  {
    name: 'Kitchen',
    bounds: { x: 0, y: 4, w: 4, h: 5 },
    color: '#2E9E4F',
    containers: [
      {
        labelId: 'B-5',
        name: 'Glassware',
        stackPosition: 'top',
        tags: ['fragile'],
        items: [['Wine glass', 12, 8], ['Champagne flute', 6, 9], ['Glass pitcher']],
      },
      {
        labelId: 'B-6',
        name: 'Wedding china',
        stackPosition: 'top',
        tags: ['fragile', 'heirloom'],
        items: [['Dinner plate', 12, 30], ['Teacup', 11, 18], ['Gravy boat']],
      },
      {
        labelId: 'B-7',
        name: 'Small appliances',
        stackPosition: 'middle',
        tags: ['electric'],
        items: [['Stand mixer', 1, 330], ['Waffle iron', 1, 40], ['Hand blender']],
      },
      {
        labelId: 'B-8',
        name: 'Pots and pans',
        stackPosition: 'bottom',
        tags: ['heavy'],
        items: [['Dutch oven', 1, 280], ['Cast iron skillet', 2, 35], ['Stockpot']],
      },
    ],
    items: [['Microwave', 1, 90]],
  },
  {
    name: 'Tools',
    bounds: { x: 0, y: 10, w: 3, h: 4 },
    color: '#0F9BB0',
    containers: [
      {
        labelId: 'B-9',
        name: 'Hand tools',
        stackPosition: 'top',
        tags: ['tools'],
        items: [['Hammer'], ['Socket set', 1, 60], ['Tape measure', 2], ['Clamp', 6]],
      },
      {
        labelId: 'B-10',
        name: 'Power tools',
        stackPosition: 'bottom',
        tags: ['tools', 'electric'],
        items: [['Cordless drill', 1, 130], ['Circular saw', 1, 110], ['Extension cord']],
      },
    ],
    items: [
      ['Stepladder', 1, 75],
      ['Hand truck', 1, 60],
    ],
  },
  {
    name: 'Books',
    bounds: { x: 7, y: 10, w: 3, h: 4 },
    color: '#E0A800',
    containers: [
      {
        labelId: 'B-11',
        name: 'Photo albums',
        stackPosition: 'top',
        tags: ['heirloom'],
        items: [['Family photo album', 7], ['Wedding album'], ['Yearbook', 4]],
      },
      {
        labelId: 'B-12',
        name: "Children's books",
        stackPosition: 'middle',
        tags: ['kids'],
        items: [['Picture book', 42], ['World atlas'], ['Comic book', 28]],
      },
      {
        labelId: 'B-13',
        name: 'Novels and cookbooks',
        stackPosition: 'bottom',
        tags: ['heavy'],
        items: [['Paperback novel', 35], ['Cookbook', 9], ['Dictionary']],
      },
    ],
    items: [],
  },
  {
    name: 'Camping',
    bounds: { x: 6, y: 5, w: 4, h: 4 },
    color: '#5B8DEF',
    containers: [
      {
        labelId: 'B-14',
        name: 'Tent and lights',
        stackPosition: 'top',
        tags: ['camping'],
        items: [
          ['Camping lantern', 2, 30, 'Takes four D batteries.'],
          ['Two-person tent', 1, 220],
          ['Headlamp', 3, 25],
          ['Tent stake', 12],
        ],
      },
      {
        labelId: 'B-15',
        name: 'Sleeping gear',
        stackPosition: 'middle',
        tags: ['camping'],
        items: [['Sleeping bag', 2, 120], ['Sleeping pad', 2, 60], ['Wool blanket']],
      },
      {
        labelId: 'B-16',
        name: 'Camp kitchen',
        stackPosition: 'bottom',
        tags: ['camping'],
        items: [['Camp stove', 1, 85], ['Enamel mug', 4], ['Water filter']],
      },
    ],
    items: [
      ['Folding chair', 4, 25],
      ['Cooler', 1, 70],
    ],
  },
];

export const SAMPLE_UNSORTED_CONTENTS: SampleContents = {
  containers: [
    {
      labelId: 'B-17',
      name: 'Office cables',
      tags: ['electric'],
      items: [['USB-C charger', 2, 25], ['HDMI cable', 3], ['Wi-Fi router']],
    },
  ],
  items: [['Tennis racket', 2, 55]],
};
