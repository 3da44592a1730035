import { Component } from '@angular/core';

@Component({ selector: 'app-duplicates-page', template: '' })
export default class DuplicatesPage {}
