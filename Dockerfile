FROM node:22-bookworm-slim AS build
WORKDIR /app
COPY package.json package-lock.json .npmrc ./
COPY core/package.json core/
COPY backend/package.json backend/
COPY mobile/package.json mobile/
# The backend's packages need no install script; the root's script patches the app's packages.
RUN npm ci --omit=dev --workspace core --workspace backend --ignore-scripts
COPY tsconfig.base.json ./
COPY core core
COPY backend backend
RUN npm run build

FROM node:22-bookworm-slim
WORKDIR /app
ENV NODE_ENV=production MEDIA_DIRECTORY=/var/lib/ovoo/media
RUN install --directory --owner node --group node "$MEDIA_DIRECTORY"
COPY --from=build /app ./
USER node
EXPOSE 3001
# The certificate is for the public host name, so the loopback check does not verify it.
HEALTHCHECK --interval=30s --timeout=10s --start-period=60s CMD ["node", "--eval", \
  "require(process.env.TLS_CERT_FILE ? 'https' : 'http').get({ host: '127.0.0.1', port: process.env.PORT || 3001, path: '/health', rejectUnauthorized: false }, response => process.exit(response.statusCode === 200 ? 0 : 1))"]
CMD ["node", "backend/dist/main.js"]
