<!doctype html><title>The web app</title>
