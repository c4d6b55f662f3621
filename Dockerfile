FROM node:20-bookworm-slim AS web
WORKDIR /app
COPY . .
RUN npm ci && npm run build:web

FROM node:20-bookworm-slim
WORKDIR /app
COPY package.json package-lock.json ./
COPY core core
COPY backend backend
COPY mobile/package.json mobile/
RUN npm ci --omit=dev --workspace backend --workspace core && install -d -o node /data
COPY --from=web /app/mobile/dist mobile/dist
USER node
ENV HOST=0.0.0.0 DATA_DIR=/data
VOLUME /data
EXPOSE 3000
ENTRYPOINT ["node", "--import", "tsx", "backend/src/cli/main.ts"]
CMD ["serve"]
