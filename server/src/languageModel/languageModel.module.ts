import { Module } from '@nestjs/common';

import { LanguageModelService } from './languageModel.service';

@Module({ providers: [LanguageModelService], exports: [LanguageModelService] })
export class LanguageModelModule {}
