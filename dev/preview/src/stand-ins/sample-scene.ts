/** An SVG drawing of a parcel on a doorstep. */
export const SAMPLE_SCENE = `<svg xmlns="http://www.w3.org/2000/svg" width="300" height="400">
  <path fill="#e4dccb" d="M0 0h300v400H0z"/>
  <path fill="#f7f3ea" d="M62 0h176v292H62z"/>
  <path fill="#2f6b5e" d="M72 0h156v288H72z"/>
  <path fill="none" stroke="#24544a" stroke-width="4" d="M92 20h116v104H92zM92 166h116v100H92z"/>
  <circle fill="#d9b24c" cx="212" cy="145" r="7"/>
  <path fill="#a39a8c" d="M0 288h300v112H0z"/>
  <path fill="#7a4a36" d="M62 312h176l22 66H40z"/>
  <path fill="#3f7d3a" d="M268 262q-34-50-14-84 16 26 15 52 6-42 27-54 2 52-28 86z"/>
  <path fill="#b5623c" d="M248 258h42l-7 46h-28z"/>
  <path fill="#dcb27c" d="M106 250h88l12 24H94z"/>
  <path fill="#c4955a" d="M94 274h112v80H94z"/>
  <path fill="#a87a42" d="M143 250h14l2 24v20h-18v-20z"/>
  <path fill="#fff" d="M104 306h54v38h-54z"/>
  <path stroke="#222" stroke-width="16" stroke-dasharray="2 1 1 2 3 1" d="M109 320h44"/>
  <path stroke="#777" stroke-width="2" d="M109 335h32"/>
</svg>`;
