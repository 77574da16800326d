# Build from the repository root, because the server bundles core/:
#   docker build --file server/Dockerfile --tag sideon-server .

FROM node:20-slim AS manifests
WORKDIR /app
COPY package.json package-lock.json ./
COPY core/package.json core/
COPY server/package.json server/

FROM manifests AS build
RUN npm ci --workspace server --workspace core
COPY tsconfig.base.json ./
COPY core/src core/src
COPY server/tsconfig.json server/tsconfig.build.json server/
COPY server/src server/src
RUN npm run build --workspace server

FROM manifests AS runtime
RUN npm ci --workspace server --omit dev && npm cache clean --force
COPY --from=build /app/server/dist server/dist
ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000
EXPOSE 3000
USER node
HEALTHCHECK CMD ["node", "--eval", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then((response) => process.exit(response.ok ? 0 : 1))"]
# Not npm start: Node itself must receive SIGTERM.
CMD ["node", "server/dist/main.js"]
