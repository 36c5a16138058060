const PNG_BYTES = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==',
  'base64',
);

/** Answers without a server. The URL after the image makes each tile unique. */
export async function fetchTile(url: string): Promise<Response> {
  return new Response(Buffer.concat([PNG_BYTES, Buffer.from(url)]));
}
