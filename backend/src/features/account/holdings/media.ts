import type { Upload } from '@pickup/core/api/media';
import { withPass } from '../../media/addresses';
import type { Holding } from '../holding';

export const holding: Holding = {
  async download(sql, userId, app) {
    const uploads = await sql.rows<Pick<Upload, 'url' | 'kind'>>(
      `SELECT url, kind, use, created_at AS "createdAt" FROM media
       WHERE owner_id = $1 AND use <> 'released' ORDER BY created_at`,
      [userId],
    );
    return uploads.map((upload) => ({ ...upload, url: app.publicUrl + withPass(app, upload.url) }));
  },
  async erase(tx, userId) {
    await tx.run(`UPDATE media SET use = 'released', discard_at = $2 WHERE owner_id = $1`, [
      userId,
      new Date(),
    ]);
  },
};
