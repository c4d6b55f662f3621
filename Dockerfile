FROM node:20-bookworm-slim AS pack
WORKDIR /source
COPY . .
RUN npm pack && mv ./*.tgz /pickup.tgz

FROM node:20-bookworm-slim
RUN --mount=from=pack,source=/pickup.tgz,target=/pickup.tgz \
  npm install --global /pickup.tgz && npm cache clean --force && install -d -o node /data
USER node
WORKDIR /data
ENV HOST=0.0.0.0 DATA_DIR=/data
VOLUME /data
EXPOSE 3000
ENTRYPOINT ["pickup"]
CMD ["serve"]
