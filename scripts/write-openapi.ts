import { writeFile } from 'node:fs/promises';

import swagger from '@fastify/swagger';
import { fastify } from 'fastify';
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { format } from 'prettier';
import { z } from 'zod';

import type { Access, Route } from '@/contract/route';
import { routes } from '@/contract/routes';
import { routeSchema } from '@/server/http/register-route';

const ACCESS_NOTES: Record<Access, string> = {
  public: 'Needs no token.',
  account: 'Needs a token.',
  rider: 'Needs a token and finished onboarding.',
  subscriber:
    'Needs a token and finished onboarding, and answers 402 once the trial or subscription has ended.',
};

const UPLOAD = { consumes: ['multipart/form-data'], body: z.object({ file: z.array(z.file()) }) };

async function main(): Promise<void> {
  const app = fastify().setValidatorCompiler(validatorCompiler).setSerializerCompiler(serializerCompiler);
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Pacewright', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  for (const [operationId, route] of Object.entries<Route>(routes)) {
    const schema = {
      ...routeSchema(route),
      ...(route.body === 'multipart' && UPLOAD),
      operationId,
      summary: route.summary,
      description: ACCESS_NOTES[route.access],
      security: route.access === 'public' ? [] : [{ session: [] }],
    };
    app.route({ method: route.method, url: route.path, schema, handler: async () => null });
  }
  await app.ready();
  // Zod spells each date and id out as a long pattern, which `format` already says.
  const json = JSON.stringify(app.swagger(), (_, value) =>
    value?.format && value.pattern ? { ...value, pattern: undefined } : value,
  );
  await writeFile('docs/openapi.json', await format(json, { parser: 'json', printWidth: 160 }));
}

void main();
