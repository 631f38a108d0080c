services:
  app:
    build: .
    init: true
    restart: unless-stopped
    ports:
      - '${PORT:-4000}:4000'
    environment:
      DATABASE_URL: postgres://recipes@database/recipes
      PGPASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD}
      PUBLIC_URL: ${PUBLIC_URL:-}
      TRUST_PROXY: ${TRUST_PROXY:-}
    volumes:
      - media:/data
    depends_on:
      database:
        condition: service_healthy

  database:
    image: postgres:15
    restart: unless-stopped
    environment:
      POSTGRES_USER: recipes
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      # Over TCP, since the socket also answers while the image is still setting the database up.
      test: ['CMD', 'pg_isready', '--host=127.0.0.1', '--username=recipes']
      interval: 5s
      retries: 12

volumes:
  media:
  database:
