import { Component } from '@angular/core';

@Component({ selector: 'app-loans-page', template: '' })
export default class LoansPage {}
