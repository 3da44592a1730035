import { Component } from '@angular/core';

@Component({ selector: 'app-reading-page', template: '' })
export default class ReadingPage {}
