// Renders three portraits of each demo member into .local/portraits, once.
// The art is Open Peeps by Pablo Stanley (CC0 1.0), through DiceBear.
import { createAvatar } from '@dicebear/core';
import * as openPeeps from '@dicebear/open-peeps';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import sharp from 'sharp';

const OUTPUT_DIRECTORY = new URL('../../.local/portraits/', import.meta.url);
const PHOTO_NUMBERS = [1, 2, 3];

const SKIN_COLORS = ['ffdbb4', 'edb98a', 'd08b5b', 'b96b30', '935631'];
const DARK_HAIR_COLORS = ['2c1613', '1d1420', '33201c'];
const BROWN_HAIR_COLORS = ['5a2a18', '3b2017', '6b3a1e', '2c1613'];
// These heads have a hair fill of their own, inside the outline.
const FILLED_HAIR_COLORS = ['a55728', '724133', 'b58143', '4a312c'];
// Lengths are coprime, so that colour pairs rarely repeat.
const SHIRT_COLORS = [
  '2f8f7f',
  'e8684f',
  '39446e',
  'f2eee6',
  '5878c8',
  '7f6ae0',
  'c2457a',
];
const BACKGROUND_COLORS = [
  'f8a272',
  'f6d27a',
  'fbbccb',
  'b7d7a6',
  'd9c4ee',
  'a9d8d0',
  'f59c8d',
  'b4cdf2',
  'e7b8e0',
];

function selectCyclic(values, index) {
  return values[index % values.length];
}

function drawFigure(member, memberIndex, photoNumber) {
  const hairColors = member.skinTone > 2 ? DARK_HAIR_COLORS : BROWN_HAIR_COLORS;
  const svg = createAvatar(openPeeps, {
    seed: member.handle,
    head: [member.head],
    face: [selectCyclic(['smile', 'calm', 'calm'], memberIndex + photoNumber)],
    facialHair: member.facialHair ? [member.facialHair] : [],
    facialHairProbability: 100,
    accessories: ['glasses', 'glasses2', 'glasses3'],
    accessoriesProbability: memberIndex % 4 === 2 ? 100 : 0,
    maskProbability: 0,
    skinColor: [SKIN_COLORS[member.skinTone - 1]],
    headContrastColor: [selectCyclic(FILLED_HAIR_COLORS, memberIndex)],
    clothingColor: [selectCyclic(SHIRT_COLORS, memberIndex + photoNumber - 1)],
  }).toString();
  // DiceBear crops to a square and draws hair in black.
  return svg
    .slice(svg.indexOf('<g mask'), svg.lastIndexOf('</svg>'))
    .replace(/ mask="[^"]*"/, '')
    .replaceAll('"#000"', `"#${selectCyclic(hairColors, memberIndex)}"`);
}

function drawPortrait(member, memberIndex, photoNumber) {
  const variant = memberIndex + (photoNumber - 1) * 5;
  const mirror = variant % 2 === 1 ? 'matrix(-1 0 0 1 800 0)' : '';
  return `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="1000" fill="none">
    <rect width="800" height="1000" fill="#${selectCyclic(BACKGROUND_COLORS, variant)}"/>
    <g transform="${mirror}">
      <circle cx="680" cy="220" r="320" fill="#fff" opacity="0.2"/>
      <circle cx="40" cy="810" r="280" fill="#a0522d" opacity="0.1"/>
      <g transform="translate(-50 40) scale(1.12)">${drawFigure(member, memberIndex, photoNumber)}</g>
    </g>
  </svg>`;
}

const members = JSON.parse(
  readFileSync(new URL('members.json', import.meta.url), 'utf8'),
);
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

await Promise.all(
  members.flatMap((member, memberIndex) =>
    PHOTO_NUMBERS.map(async photoNumber => {
      const url = new URL(
        `${member.handle}-${photoNumber}.jpg`,
        OUTPUT_DIRECTORY,
      );
      if (!existsSync(url)) {
        const svg = Buffer.from(drawPortrait(member, memberIndex, photoNumber));
        writeFileSync(url, await sharp(svg).jpeg({ quality: 92 }).toBuffer());
      }
    }),
  ),
);
