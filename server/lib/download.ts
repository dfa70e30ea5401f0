import { create } from 'content-disposition';
import type { FastifyReply } from 'fastify';

/** Marks a reply as a file to save. The name may hold anything that a user typed. */
export const asDownload = (reply: FastifyReply, filename: string, contentType: string): FastifyReply =>
  reply.type(contentType).header('content-disposition', create(filename));
