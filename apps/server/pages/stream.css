html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #020617;
}

#remote {
  width: 100%;
  height: 100%;
  object-fit: contain;
}

/* Android's web view draws a large play button on a video that has no picture yet. */
#remote:not(.playing) {
  opacity: 0;
}

#own {
  position: fixed;
  right: 8px;
  bottom: 8px;
  width: 28%;
  max-width: 180px;
  border-radius: 12px;
  transform: scaleX(-1);
}
