import type { INestApplication } from '@nestjs/common';
import { DocumentBuilder, SwaggerModule, type OpenAPIObject } from '@nestjs/swagger';
import { cleanupOpenApiDoc } from 'nestjs-zod';

function createDocument(application: INestApplication): OpenAPIObject {
  const settings = new DocumentBuilder()
    .setOpenAPIVersion('3.1.0')
    .setTitle('Ovoo API')
    .setDescription('Sync of projects, track points, pins, photos and documents.')
    .setVersion('1.0')
    .addBearerAuth()
    .build();
  return cleanupOpenApiDoc(SwaggerModule.createDocument(application, settings));
}

/** Serves Swagger UI at /api and the OpenAPI document at /api-json. */
export function configureSwagger(application: INestApplication): void {
  SwaggerModule.setup('api', application, () => createDocument(application), {
    customSiteTitle: 'Ovoo API',
    swaggerOptions: { validatorUrl: null },
  });
}
