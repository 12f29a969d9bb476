import { Body, Controller, Get, Patch } from '@nestjs/common';
import { ApiBearerAuth, ApiOkResponse, ApiOperation, ApiTags } from '@nestjs/swagger';
import type { User } from '@ovoo/core';
import { CurrentUser } from '../auth/auth.decorators';
import { UpdateUserDto, UserDto } from './dto/user.dto';
import { UsersService } from './users.service';

@ApiTags('users')
@ApiBearerAuth()
@ApiOkResponse({ type: UserDto })
@Controller('me')
export class UsersController {
  constructor(private readonly users: UsersService) {}

  @Get()
  @ApiOperation({ summary: 'Get the signed-in user' })
  getUser(@CurrentUser() user: User): User {
    return user;
  }

  @Patch()
  @ApiOperation({ summary: "Change the signed-in user's language" })
  updateUser(@CurrentUser() user: User, @Body() body: UpdateUserDto): Promise<User> {
    return this.users.changeLocale(user, body.locale);
  }
}
