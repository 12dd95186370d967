# Not run by this project's checks, which have no Docker engine. They do run the same `npm pack` and install.
FROM node:22-bookworm AS build
WORKDIR /source
COPY . .
RUN npm pack --pack-destination /tmp \
    && npm install --prefix /opt/companion /tmp/tesla-companion-*.tgz

FROM node:22-bookworm-slim
COPY --from=build /opt/companion /opt/companion
ENV PATH=/opt/companion/node_modules/.bin:$PATH HOST=0.0.0.0
RUN install -d -o node -g node -m 700 /state
USER node
WORKDIR /state
VOLUME /state
EXPOSE 4680
ENTRYPOINT ["tesla-companion"]
CMD ["serve"]
