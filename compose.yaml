# Not run by this project's checks, which have no Docker engine. docs/hosting.md has the steps.
# Needs Docker 26 or later (for `subpath`), and DOMAIN in the environment or in .env beside this file.
name: tesla-companion

x-tesla-program: &tesla-program
  restart: unless-stopped
  # The server's user, who owns the files that setup wrote.
  user: "1000:1000"

services:
  companion:
    build: .
    restart: unless-stopped
    environment:
      PUBLIC_URL: https://${DOMAIN:?set DOMAIN, such as car.example.com}
      TESLA_PROXY_URL: https://proxy:4430
      MQTT_URL: mqtt://broker:1883
    volumes:
      - state:/state

  https:
    image: caddy:2
    restart: unless-stopped
    command: caddy reverse-proxy --from ${DOMAIN} --to companion:4680
    ports:
      - "80:80"
      - "443:443"
    volumes:
      - certificates:/data

  # It signs for whoever reaches it with a Tesla token, so it gets no published port.
  proxy:
    <<: *tesla-program
    image: tesla/vehicle-command:latest
    command: >-
      -host 0.0.0.0 -port 4430 -key-file /keys/signing-key.pem
      -cert /keys/tls-cert.pem -tls-key /keys/tls-key.pem
    volumes:
      - type: volume
        source: state
        target: /keys
        read_only: true
        volume: { subpath: data/proxy }

  telemetry:
    <<: *tesla-program
    image: tesla/fleet-telemetry:latest
    command: /fleet-telemetry -config /state/data/telemetry/config.json
    ports:
      - "4443:4443"
    volumes:
      - type: volume
        source: state
        target: /state/data/telemetry
        read_only: true
        volume: { subpath: data/telemetry }

  # It asks for no password and carries positions, so it gets no published port either.
  broker:
    image: eclipse-mosquitto:2
    restart: unless-stopped
    command: mosquitto -c /mosquitto-no-auth.conf

volumes:
  state:
  certificates:
