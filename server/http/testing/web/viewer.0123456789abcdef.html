<!doctype html><title>A framed page</title>
