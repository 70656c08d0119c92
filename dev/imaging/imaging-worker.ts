import { expose } from "comlink";
import { fixturePhoto } from "../fixtures/fixture-photo";
import { render } from "./render";

const imaging = { paint: fixturePhoto, render };

export type Imaging = typeof imaging;

expose(imaging);
