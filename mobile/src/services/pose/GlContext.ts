type GlConstantName =
  | 'ARRAY_BUFFER'
  | 'CLAMP_TO_EDGE'
  | 'COLOR_ATTACHMENT0'
  | 'FLOAT'
  | 'FRAGMENT_SHADER'
  | 'FRAMEBUFFER'
  | 'LINEAR'
  | 'LINK_STATUS'
  | 'RGBA'
  | 'STATIC_DRAW'
  | 'TEXTURE_2D'
  | 'TEXTURE_MIN_FILTER'
  | 'TEXTURE_WRAP_S'
  | 'TEXTURE_WRAP_T'
  | 'TRIANGLE_STRIP'
  | 'UNSIGNED_BYTE'
  | 'VERTEX_SHADER';

/** Opaque reference to a texture, shader, program, buffer or uniform. */
export type GlHandle = object | null;

/**
 * The part of WebGL that the cropper uses. expo-gl's context type inherits these members from the
 * DOM library, which the app does not load.
 */
export interface GlContext extends Readonly<Record<GlConstantName, number>> {
  attachShader(program: GlHandle, shader: GlHandle): void;
  bindBuffer(target: number, buffer: GlHandle): void;
  bindFramebuffer(target: number, framebuffer: GlHandle): void;
  bindTexture(target: number, texture: GlHandle): void;
  bufferData(target: number, data: Float32Array, usage: number): void;
  compileShader(shader: GlHandle): void;
  createBuffer(): GlHandle;
  createFramebuffer(): GlHandle;
  createProgram(): GlHandle;
  createShader(type: number): GlHandle;
  createTexture(): GlHandle;
  drawArrays(mode: number, first: number, count: number): void;
  enableVertexAttribArray(index: number): void;
  framebufferTexture2D(
    target: number,
    attachment: number,
    textureTarget: number,
    texture: GlHandle,
    level: number
  ): void;
  getAttribLocation(program: GlHandle, name: string): number;
  getProgramInfoLog(program: GlHandle): string | null;
  getProgramParameter(program: GlHandle, name: number): unknown;
  getUniformLocation(program: GlHandle, name: string): GlHandle;
  linkProgram(program: GlHandle): void;
  readPixels(
    x: number,
    y: number,
    width: number,
    height: number,
    format: number,
    type: number,
    pixels: Uint8Array
  ): void;
  shaderSource(shader: GlHandle, source: string): void;
  texImage2D(
    target: number,
    level: number,
    internalFormat: number,
    format: number,
    type: number,
    source: object
  ): void;
  texImage2D(
    target: number,
    level: number,
    internalFormat: number,
    width: number,
    height: number,
    border: number,
    format: number,
    type: number,
    pixels: null
  ): void;
  texParameteri(target: number, name: number, value: number): void;
  uniform1f(location: GlHandle, x: number): void;
  uniform2f(location: GlHandle, x: number, y: number): void;
  useProgram(program: GlHandle): void;
  vertexAttribPointer(
    index: number,
    size: number,
    type: number,
    normalized: boolean,
    stride: number,
    offset: number
  ): void;
  viewport(x: number, y: number, width: number, height: number): void;
}
