import { html } from "../page";

/** Runs on the control API alone. Values reach the page as text, never as markup. */
export const CONTROL_PAGE = html` <p id="billing"></p>
  <div class="cards"></div>
  <template>
    <section>
      <h2></h2>
      <p data-status></p>
      <h3>Car</h3>
      <div class="row">
        <button data-action="wake">Wake</button>
        <button data-action="sleep">Sleep</button>
        <button data-action="drive" data-body='{"traffic":true}'>Drive</button>
        <button data-action="park">Park</button>
        <button data-action="plugIn">Charge on AC</button>
        <button data-action="plugIn" data-body='{"type":"DC"}'>
          Charge on DC
        </button>
        <button data-action="unplug">Unplug</button>
        <button data-action="sentryEvent">Sentry event</button>
        <button data-action="dropOut" data-body='{"ms":60000}'>
          Lose signal for 1 min
        </button>
      </div>
      <h3>Commands</h3>
      <div class="row">
        <select data-fault aria-label="How commands end">
          <option value="">Succeed</option>
          <option value="refuse">Are refused</option>
          <option value="ignore">Report success and do nothing</option>
          <option value="timeout">Time out</option>
          <option value="error">Fail with a server error</option>
          <option value="lostReply">Act, and the reply is lost</option>
        </select>
      </div>
      <h3>Set a value</h3>
      <form class="row">
        <select name="key" aria-label="Name"></select>
        <input type="text" name="value" aria-label="Value" />
        <button>Set</button>
      </form>
      <p role="alert"></p>
    </section>
  </template>
  <script type="module">
    const cards = new Map();

    async function call(method, path, body) {
      const reply = await fetch("control/" + path, {
        method,
        headers: body && { "content-type": "application/json" },
        body: JSON.stringify(body),
      });
      const result = await reply.json();
      if (!reply.ok) throw new Error(result.error);
      return result;
    }

    function typed(text) {
      try {
        return JSON.parse(text);
      } catch {
        return text;
      }
    }

    function addCard({ vin, state }) {
      const card = document
        .querySelector("template")
        .content.firstElementChild.cloneNode(true);
      const attempt = (work) => async (event) => {
        event.preventDefault();
        const problem = await work()
          .then(refresh)
          .then(
            () => "",
            (error) => error.message,
          );
        card.querySelector("[role=alert]").textContent = problem;
      };
      for (const button of card.querySelectorAll("[data-action]")) {
        const { action, body = "{}" } = button.dataset;
        button.onclick = attempt(() =>
          call("POST", "cars/" + vin + "/" + action, JSON.parse(body)),
        );
      }
      const fault = card.querySelector("[data-fault]");
      fault.onchange = attempt(async () => {
        const effect = fault.value;
        await call("DELETE", "faults?vin=" + vin);
        if (effect)
          await call("POST", "faults", { vin, on: "command", effect });
      });
      const form = card.querySelector("form");
      const { key, value } = form.elements;
      key.append(
        ...Object.keys(state)
          .sort()
          .map((name) => new Option(name)),
      );
      key.value = "batteryPct";
      value.value = Math.round(state.batteryPct);
      key.onchange = () => {
        value.value = JSON.stringify(card.state[key.value]);
      };
      form.onsubmit = attempt(() =>
        call("PATCH", "cars/" + vin, { [key.value]: typed(value.value) }),
      );
      card.dataset.testid = "car-" + vin;
      document.querySelector(".cards").append(card);
      cards.set(vin, card);
      return card;
    }

    async function refresh() {
      const [cars, faults, bill] = await Promise.all(
        ["cars", "faults", "billing"].map((path) => call("GET", path)),
      );
      document.querySelector("#billing").textContent =
        "Tesla would have billed $" +
        bill.usd.toFixed(3) +
        ". Reads: " +
        bill.data +
        ", commands: " +
        bill.commands +
        ", wakes: " +
        bill.wakes +
        ", signals: " +
        bill.signals +
        ".";
      for (const car of cars) {
        const card = cards.get(car.vin) ?? addCard(car);
        const { state } = car;
        card.state = state;
        card.querySelector("h2").textContent = state.name;
        card.querySelector("[data-fault]").value =
          faults.find((fault) => fault.vin === car.vin)?.effect ?? "";
        card.querySelector("[data-status]").textContent = [
          car.listedAs,
          Math.round(state.batteryPct) + " %",
          state.gear === "P" ? "parked" : Math.round(state.speedKmh) + " km/h",
          state.locked ? "locked" : "unlocked",
          state.chargingState.toLowerCase(),
          car.telemetryConfig ? "streaming" : "not streaming",
        ].join(" · ");
      }
    }

    setInterval(refresh, 2000);
    await refresh();
  </script>`;
