/**
 * Each channel is a sum of Gaussian pulses `[amplitude, centreMs, widthMs]`, with `centreMs`
 * relative to the impact. Amplitudes are in g and rad/s, for a right arm with x toward the elbow,
 * where positive `gx` is pronation.
 */
const FOREHAND_ARM = {
  ax: [
    [-0.9, -240, 70],
    [4.4, 0, 75],
    [1, 160, 70],
  ],
  ay: [
    [1.4, -100, 35],
    [-3.4, 0, 22],
  ],
  az: [
    [-3.4, -120, 65],
    [2.6, 0, 14],
    [0.8, 200, 70],
  ],
  gy: [
    [5, -190, 70],
    [-17, -10, 55],
  ],
  gz: [
    [-11, -35, 45],
    [5, 110, 55],
  ],
};

export const STROKE_SHAPES = {
  pronatedForehand: {
    ...FOREHAND_ARM,
    gx: [
      [-5, -130, 60],
      [24, 10, 35],
    ],
  },
  almostForehand: {
    ...FOREHAND_ARM,
    gx: [
      [-2.5, -160, 55],
      [8.5, 5, 40],
    ],
  },
  flatPush: {
    ax: [[3.2, 0, 70]],
    ay: [[-1.6, 0, 22]],
    az: [
      [-2.8, -140, 70],
      [1.4, 0, 14],
    ],
    gx: [[2, 0, 50]],
    gy: [
      [2.5, -220, 70],
      [-11, -10, 65],
    ],
    gz: [[-4, -30, 55]],
  },
  backhand: {
    ax: [
      [-0.6, -150, 50],
      [3.8, 0, 45],
    ],
    ay: [
      [2.6, -95, 40],
      [-3.2, 0, 22],
    ],
    az: [[1.2, 0, 14]],
    gx: [
      [4.5, -190, 80],
      [-15, 0, 40],
    ],
    gy: [
      [1.5, -220, 80],
      [-4, 0, 40],
    ],
    gz: [
      [3, -250, 80],
      [-10, -35, 45],
    ],
  },
};
