/* A capture looks like a phone's own screenshot: no bezel, and a status bar in the colors of the theme. */
.phone {
  border-radius: 0 !important;
}

.phone .status-bar > span {
  background: none;
}

@media (prefers-color-scheme: dark) {
  .phone .status-bar {
    color: #f8fafc;
  }
}
