export async function removeDeletedMediaFiles() {}

export async function sweepUnattachedMedia() {}
