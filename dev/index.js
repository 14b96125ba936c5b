import '@expo/metro-runtime';
import './preview/preview.css';

import { registerRootComponent } from 'expo';

import { createPreviewApp } from './preview/createPreviewApp';
import { PhoneFrame } from './preview/PhoneFrame';

const MIN_FRAMED_WINDOW_WIDTH = 760;

// The frame shows this same page in an iframe of a phone's size.
const hasFrame = window.previewConfig === undefined && window.innerWidth >= MIN_FRAMED_WINDOW_WIDTH;

registerRootComponent(hasFrame ? PhoneFrame : createPreviewApp());
