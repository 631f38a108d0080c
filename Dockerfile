FROM node:20-bookworm AS build
ENV EXPO_NO_TELEMETRY=1
WORKDIR /app
COPY package.json package-lock.json ./
# Without scripts, because `prepare` needs the sources, which change more often than the dependencies.
RUN npm ci --ignore-scripts && npm rebuild better-sqlite3
COPY . .
RUN npm run prepare && npm prune --omit=dev --ignore-scripts

FROM node:20-bookworm-slim
ENV NODE_ENV=production DATA_DIR=/data PORT=4000
WORKDIR /app
COPY --from=build /app/node_modules node_modules
COPY --from=build /app/catalog catalog
COPY --from=build /app/dist dist
RUN mkdir /data && chown node:node /data
USER node
VOLUME /data
EXPOSE 4000
HEALTHCHECK --start-period=60s CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
CMD ["node", "dist/server/recipe-guide.js"]
