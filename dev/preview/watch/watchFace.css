.watch {
  box-sizing: content-box;
  width: 164px;
  height: 196px;
  padding: 10px;
  border: 5px solid #3a3842;
  border-radius: 40px;
  background: black;
  color: white;
  font: 12px Inter-SemiBold, sans-serif;
  font-variant-numeric: tabular-nums;
  text-align: center;
}
.watch strong {
  display: block;
  font-size: 17px;
  font-weight: normal;
}
.watch-idle {
  display: grid;
  place-content: center;
  gap: 4px;
  height: 100%;
}
.watch-code {
  display: grid;
  grid-template: auto auto 14px 1fr 1fr / 1fr 1fr;
  gap: 4px;
  height: 100%;
}
.watch-elapsed,
.watch-status,
.watch button:last-child {
  grid-column: 1 / -1;
}
.watch-timer strong {
  font-size: 25px;
  line-height: 28px;
}
.watch .watch-code button {
  justify-content: center;
  padding: 0;
  border-radius: 16px;
  font-size: 16px;
}
.watch button:active {
  opacity: 0.7;
}
