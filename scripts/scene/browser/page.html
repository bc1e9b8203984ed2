<!doctype html>
<meta charset="utf-8" />
<script src="/node_modules/canvaskit-wasm/bin/full/canvaskit.js"></script>
