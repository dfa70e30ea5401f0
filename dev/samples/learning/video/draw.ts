// Redraws tilt-and-recline.mp4. From the project's root, with ffmpeg on PATH: npx tsx dev/samples/learning/video/draw.ts
import { spawn } from 'node:child_process';
import { pipeline } from 'node:stream/promises';
import {
  AQUA,
  box,
  CORAL,
  disc,
  loadLettering,
  placed,
  rendered,
  scene,
  TEAL,
  WHITE,
  words,
} from '../art/canvas';
import { inPowerChair } from '../art/equipment';
import { CAST } from '../art/people';
import { SHOTS, VIDEO_FILE, type Shot } from './shots';

const FRAMES_A_SECOND = 20;
const SECONDS = { moving: 1.6, shot: 6 };

const meter = (label: string, y: number, share: number, color: string): string =>
  words(label, [372, y], { size: 14, anchor: 'start' }) +
  box([372, y + 8], 228, 10, 5, '#e7e2d6') +
  box([372, y + 8], 228 * share, 10, 5, color);

function frame({ heading, caption }: Shot, tilt: number, recline: number): string {
  // It shows which way the load moves, and is no measurement.
  const onBack = 0.12 + tilt / 110 + recline / 170;
  return scene(
    '#dff4f0',
    disc([176, 196], 156, '#f1fbf8'),
    box([0, 296], 640, 64, 0, '#bfe6de'),
    placed([176, 310], 1.12, inPowerChair(CAST.walter, tilt, recline)),
    box([352, 36], 268, 244, 18, WHITE),
    words(heading, [372, 76], { size: 26, weight: 800, color: TEAL, anchor: 'start' }),
    words(caption, [372, 108], { size: 17, weight: 400, anchor: 'start' }),
    meter('Load on the seat', 198, 1 - onBack, CORAL),
    meter('Load on the back', 242, onBack, AQUA),
  );
}

async function* frames(): AsyncGenerator<Buffer> {
  await loadLettering();
  let from = { tilt: 0, recline: 0 };
  for (const shot of SHOTS) {
    let picture: Buffer = Buffer.alloc(0);
    for (let count = 0; count < SECONDS.shot * FRAMES_A_SECOND; count += 1) {
      const progress = count / (SECONDS.moving * FRAMES_A_SECOND);
      const eased = (1 - Math.cos(Math.PI * progress)) / 2;
      const angle = (name: 'tilt' | 'recline'): number => from[name] + (shot[name] - from[name]) * eased;
      if (progress <= 1)
        picture = await rendered(frame(shot, angle('tilt'), angle('recline')))
          .raw()
          .toBuffer();
      yield picture;
    }
    from = shot;
  }
}

const input = `-f rawvideo -pixel_format rgba -video_size 1280x720 -framerate ${FRAMES_A_SECOND} -i -`;
const output = '-c:v libx264 -tune animation -crf 29 -pix_fmt yuv420p -movflags +faststart';
const ffmpeg = spawn('ffmpeg', [...`-y -loglevel error ${input} ${output}`.split(' '), VIDEO_FILE], {
  stdio: ['pipe', 'inherit', 'inherit'],
});
void pipeline(frames, ffmpeg.stdin);
