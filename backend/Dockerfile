FROM node:22-bookworm-slim AS build
WORKDIR /app
COPY package.json package-lock.json ./
RUN npm ci
COPY nest-cli.json tsconfig.json tsconfig.build.json ./
COPY src src
RUN npm run build

# `npm run check:production` repeats this stage without Docker.
FROM node:22-bookworm-slim
ENV NODE_ENV=production PHOTO_DIRECTORY=/var/lib/beatbook/photos
WORKDIR /app
COPY package.json package-lock.json ./
RUN npm ci --omit=dev && npm cache clean --force
COPY --from=build /app/dist dist
RUN mkdir -p "$PHOTO_DIRECTORY" && chown node:node "$PHOTO_DIRECTORY"
USER node
VOLUME /var/lib/beatbook/photos
EXPOSE 3000
HEALTHCHECK CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT || 3000}/health`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
CMD ["node", "--max-old-space-size=1800", "dist/main.js"]
