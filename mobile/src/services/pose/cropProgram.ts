import type { GlContext, GlHandle } from './GlContext';

/** Maps the corners of the unit square onto the crop, in fractions of the frame. */
const VERTEX_SHADER_SOURCE = `
  attribute vec2 corner;
  uniform vec2 origin;
  uniform vec2 xAxis;
  uniform vec2 yAxis;
  varying vec2 framePosition;
  void main() {
    framePosition = origin + corner.x * xAxis + corner.y * yAxis;
    gl_Position = vec4(corner * 2.0 - 1.0, 0.0, 1.0);
  }`;

/** highp, because mediump cannot address every pixel of a 1280 pixel frame on phone GPUs. */
const FRAGMENT_SHADER_SOURCE = `
  precision highp float;
  uniform sampler2D frame;
  uniform float borderBrightness;
  varying vec2 framePosition;
  void main() {
    bool isInFrame = framePosition == clamp(framePosition, 0.0, 1.0);
    gl_FragColor = texture2D(frame, framePosition) * (isInFrame ? 1.0 : borderBrightness);
  }`;

const UNIT_SQUARE_CORNERS = [0, 0, 1, 0, 0, 1, 1, 1];
export const CORNER_COUNT = UNIT_SQUARE_CORNERS.length / 2;

export type CropUniforms = Record<'origin' | 'xAxis' | 'yAxis' | 'borderBrightness', GlHandle>;

function attachShader(gl: GlContext, program: GlHandle, type: number, source: string): void {
  const shader = gl.createShader(type);
  gl.shaderSource(shader, source);
  gl.compileShader(shader);
  gl.attachShader(program, shader);
}

/** Makes the crop program and its vertices current, and returns the program's uniforms. */
export function installCropProgram(gl: GlContext): CropUniforms {
  const program = gl.createProgram();
  attachShader(gl, program, gl.VERTEX_SHADER, VERTEX_SHADER_SOURCE);
  attachShader(gl, program, gl.FRAGMENT_SHADER, FRAGMENT_SHADER_SOURCE);
  gl.linkProgram(program);
  if (!gl.getProgramParameter(program, gl.LINK_STATUS)) {
    throw new Error(`The crop program failed to link: ${gl.getProgramInfoLog(program)}`);
  }
  gl.useProgram(program);

  const cornerLocation = gl.getAttribLocation(program, 'corner');
  gl.bindBuffer(gl.ARRAY_BUFFER, gl.createBuffer());
  gl.bufferData(gl.ARRAY_BUFFER, new Float32Array(UNIT_SQUARE_CORNERS), gl.STATIC_DRAW);
  gl.enableVertexAttribArray(cornerLocation);
  gl.vertexAttribPointer(cornerLocation, 2, gl.FLOAT, false, 0, 0);

  return {
    origin: gl.getUniformLocation(program, 'origin'),
    xAxis: gl.getUniformLocation(program, 'xAxis'),
    yAxis: gl.getUniformLocation(program, 'yAxis'),
    borderBrightness: gl.getUniformLocation(program, 'borderBrightness'),
  };
}
