# The backend and its PostgreSQL server. Settings come from .env; see docs/deployment.md.
name: ovoo

services:
  database:
    image: postgres:17-bookworm
    restart: unless-stopped
    environment:
      POSTGRES_USER: ovoo
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: [CMD, pg_isready, --host=127.0.0.1, --username=ovoo]
      interval: 5s
      timeout: 3s
      retries: 12

  backend:
    build: .
    restart: unless-stopped
    init: true
    stop_grace_period: 30s
    env_file: .env
    environment:
      DATABASE_URL: postgres://ovoo:${POSTGRES_PASSWORD:?}@database:5432/ovoo
      MEDIA_DIRECTORY: /var/lib/ovoo/media
      HOST: 0.0.0.0
      PORT: '3001'
      # The host's HTTPS proxy reaches the container from the gateway of a private network.
      TRUST_PROXY: uniquelocal
    ports:
      - '127.0.0.1:${PORT:-3001}:3001'
    volumes:
      - media:/var/lib/ovoo/media
    depends_on:
      database:
        condition: service_healthy

volumes:
  database:
  media:
