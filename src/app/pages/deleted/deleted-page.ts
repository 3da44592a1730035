import { Component } from '@angular/core';

@Component({ selector: 'app-deleted-page', template: '' })
export default class DeletedPage {}
