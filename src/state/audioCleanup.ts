import type { SliceContext } from './types';

/**
 * Removes those of `audioPaths` that no prompt and no open draft refers to. A file that cannot be
 * removed is tried again at the next launch.
 */
export async function removeUnreferencedAudio(
  { get, services }: SliceContext,
  audioPaths: (string | null | undefined)[]
): Promise<void> {
  const candidatePaths = new Set(audioPaths.filter(path => typeof path === 'string'));
  if (candidatePaths.size === 0) return;

  const { prompts, draft, draftMode } = get();
  for (const { audioPath } of draftMode === 'closed' ? prompts : [...prompts, draft]) {
    if (audioPath !== null) candidatePaths.delete(audioPath);
  }
  await Promise.allSettled([...candidatePaths].map(path => services.recordingFiles.remove(path)));
}
