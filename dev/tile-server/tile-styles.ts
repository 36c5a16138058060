export type Rgb = readonly [red: number, green: number, blue: number];

export interface TileStyle {
  /** The ground colors of valleys, slopes and summits. */
  ramp: readonly [Rgb, Rgb, Rgb];
  forest: Rgb;
  rock: Rgb;
  shadow: Rgb;
  contour: Rgb;
  water: Rgb;
  shore: Rgb;
  shadeStrength: number;
  contourOpacity: number;
  /** The contrast of the speckle that imitates trees and stones in a photograph. */
  grainStrength: number;
  /** Null for a photograph, which has no paths or labels. */
  paths: { trailColor: string; trailWidth: number; isTrailDashed: boolean; roadColor: string } | null;
}

const TOPOGRAPHIC = {
  ramp: [
    [226, 236, 198],
    [240, 236, 208],
    [247, 245, 242],
  ],
  forest: [190, 221, 168],
  rock: [226, 218, 206],
  shadow: [70, 104, 128],
  contour: [150, 108, 62],
  water: [160, 212, 233],
  shore: [84, 160, 198],
  shadeStrength: 0.41,
  contourOpacity: 1,
  grainStrength: 0,
  paths: { trailColor: '#6E4B32', trailWidth: 1.1, isTrailDashed: true, roadColor: '#FFFBEA' },
} satisfies TileStyle;

const STREET = {
  ...TOPOGRAPHIC,
  ramp: [
    [222, 238, 200],
    [242, 239, 233],
    [245, 243, 240],
  ],
  forest: [173, 209, 158],
  rock: [236, 231, 224],
  shadow: [120, 128, 136],
  contour: [140, 140, 140],
  water: [170, 211, 223],
  shore: [132, 188, 214],
  shadeStrength: 0.1,
  contourOpacity: 0,
  paths: { trailColor: '#E8695C', trailWidth: 1.3, isTrailDashed: true, roadColor: '#FCD6A4' },
} satisfies TileStyle;

export const AERIAL = {
  ...TOPOGRAPHIC,
  ramp: [
    [122, 160, 80],
    [154, 166, 102],
    [236, 234, 230],
  ],
  forest: [52, 100, 60],
  rock: [166, 158, 146],
  shadow: [18, 40, 62],
  water: [44, 140, 176],
  shore: [84, 172, 194],
  shadeStrength: 0.74,
  contourOpacity: 0,
  grainStrength: 0.3,
  paths: null,
} satisfies TileStyle;

/** By catalog source id. Each one imitates the colors of the real map. */
export const TILE_STYLES = new Map<string, TileStyle>(
  Object.entries<TileStyle>({
    'topplus-open': TOPOGRAPHIC,
    'usgs-topo': {
      ...TOPOGRAPHIC,
      ramp: [
        [250, 250, 244],
        [253, 252, 248],
        [255, 255, 255],
      ],
      forest: [216, 234, 196],
      contour: [168, 112, 56],
      shadeStrength: 0.2,
      paths: { ...TOPOGRAPHIC.paths, trailColor: '#222222', roadColor: '#F08080' },
    },
    openstreetmap: STREET,
    opentopomap: {
      ...TOPOGRAPHIC,
      ramp: [
        [196, 224, 140],
        [240, 214, 140],
        [232, 204, 184],
      ],
      forest: [150, 204, 110],
      shadow: [60, 48, 36],
      contour: [176, 96, 20],
      shadeStrength: 0.55,
      paths: { ...TOPOGRAPHIC.paths, trailColor: '#111111', roadColor: '#FFF04D' },
    },
    cyclosm: {
      ...STREET,
      ramp: [
        [240, 240, 232],
        [246, 244, 238],
        [252, 251, 249],
      ],
      forest: [214, 230, 204],
      shadeStrength: 0.24,
      contourOpacity: 0.4,
      paths: { trailColor: '#C2418C', trailWidth: 2, isTrailDashed: false, roadColor: '#2F5FE0' },
    },
    'ign-france': {
      ...TOPOGRAPHIC,
      ramp: [
        [236, 243, 240],
        [244, 247, 250],
        [255, 255, 255],
      ],
      forest: [188, 220, 200],
      rock: [222, 216, 230],
      shadow: [58, 88, 150],
      contour: [214, 122, 48],
      shadeStrength: 0.58,
      paths: { trailColor: '#D6247A', trailWidth: 1.3, isTrailDashed: true, roadColor: '#FFD95A' },
    },
    'ign-france-aerial': AERIAL,
    'ign-spain': {
      ...TOPOGRAPHIC,
      ramp: [
        [250, 242, 200],
        [248, 228, 184],
        [244, 222, 200],
      ],
      forest: [200, 222, 144],
      shadow: [124, 84, 52],
      contour: [178, 92, 40],
      paths: { ...TOPOGRAPHIC.paths, trailColor: '#3A2A20', roadColor: '#E8553C' },
    },
    'basemap-at': {
      ...TOPOGRAPHIC,
      ramp: [
        [244, 246, 226],
        [236, 240, 220],
        [240, 238, 234],
      ],
      forest: [204, 226, 184],
      rock: [216, 214, 210],
      shadow: [64, 68, 66],
      contour: [132, 124, 104],
      shadeStrength: 0.5,
      contourOpacity: 0.6,
      paths: { ...TOPOGRAPHIC.paths, trailColor: '#C8322B', trailWidth: 1.4 },
    },
    'usgs-imagery': {
      ...AERIAL,
      ramp: [
        [150, 146, 96],
        [184, 160, 118],
        [218, 204, 184],
      ],
      forest: [66, 88, 56],
      rock: [176, 136, 108],
      shadow: [40, 32, 36],
      water: [34, 92, 112],
      shore: [62, 122, 132],
    },
  }),
);
